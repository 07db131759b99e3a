import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ImportStatus } from '@/components/import/ImportStatus';
import { Page } from '@/components/Page';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { importCancelled } from '@/state/import.slice';
import { WhoseBattery } from './components/WhoseBattery';
import { YesOrNo } from './components/YesOrNo';

/** Opens at an import's first question and stays until the batch is done. Going back cancels. */
export function ImportQuestionScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const question = useAppSelector((state) => state.import.question);
  const fileName = useAppSelector((state) => state.import.queue[0]?.name);

  useEffect(() => {
    if (fileName === undefined) navigation.goBack();
  }, [fileName, navigation]);
  useEffect(() => () => void dispatch(importCancelled()), [dispatch]);

  if (fileName === undefined) return null;
  if (question?.kind === 'whose') return <WhoseBattery question={question} fileName={fileName} />;
  return (
    <Page>{question ? <YesOrNo question={question} fileName={fileName} /> : <ImportStatus />}</Page>
  );
}
