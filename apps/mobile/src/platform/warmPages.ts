/** A phone's pages are bytecode, and ready as they are. */
export function warmPages() {}
