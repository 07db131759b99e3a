import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Action } from '@/components/Action';
import { Explainer } from '@/components/Explainer';
import { Page } from '@/components/Page';

/** Keeps a crash inside its own screen. */
export function screenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Page>
      <Explainer
        icon={TriangleAlert}
        title="This screen stopped working"
        text="Your data is untouched, and the other screens still work."
      >
        <Action label="Try again" onPress={resetErrorBoundary} />
      </Explainer>
    </Page>
  );
}
