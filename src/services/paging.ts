/** Long lists load a page at a time, so that they open as quickly as short ones. */
export const PAGE_SIZE = 50;
