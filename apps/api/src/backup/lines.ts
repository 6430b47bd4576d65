import type { Readable, Writable } from "node:stream";

/** Waits until the stream has taken the line. The promise may be ignored: its failure is never unhandled. */
export function writeLine(output: Writable, line: string) {
  const written = new Promise<void>((resolve, reject) => {
    const onClose = () => reject(new Error("The output was closed"));
    output.once("close", onClose).write(`${line}\n`, (error) => {
      output.off("close", onClose);
      return error ? reject(error) : resolve();
    });
  });
  written.catch(() => {});
  return written;
}

/** Reads only as fast as the lines are taken. Node's readline would run a thousand long lines ahead. */
export async function* readLines(input: Readable) {
  let unfinished = "";
  for await (const text of input.setEncoding("utf8")) {
    const [first = "", ...rest] = String(text).split("\n");
    const lines = [unfinished + first, ...rest];
    unfinished = lines.pop() ?? "";
    yield* lines;
  }
}
