/** Long work awaits this often, so that the screen gets its turns. */
export type Pace = () => Promise<void>;
