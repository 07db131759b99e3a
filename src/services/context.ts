import type { Database } from '@/db/database';
import type { Ports } from '@/ports';

/** The first argument of every service. Each names the parts that it uses with `Needs`. */
export interface ServiceContext extends Ports {
  db: Database;
}

export type Needs<Part extends keyof ServiceContext> = Pick<ServiceContext, Part>;
