const WINDOWS = 4;
const WINDOW_LENGTH = 550;
const CUTS = ["\n", "\r", "\t", ";", ", ", " ", ",", "，"];

function wholeCellsAt(text: string, start: number): string {
  const window = text.slice(start, start + WINDOW_LENGTH);
  const cut = CUTS.find((mark) => window.indexOf(mark) !== window.lastIndexOf(mark));
  if (cut === undefined) {
    return `${window}\n`;
  }
  const isLast = start + WINDOW_LENGTH >= text.length;
  return window.slice(
    start === 0 ? 0 : window.indexOf(cut) + cut.length,
    isLast ? undefined : window.lastIndexOf(cut) + cut.length,
  );
}

/** A short text whole; of a long one, stretches from its start to its end, as sorted data need. */
export function excerptOf(text: string): string {
  if (text.length <= WINDOWS * WINDOW_LENGTH) {
    return text;
  }
  const stride = (text.length - WINDOW_LENGTH) / (WINDOWS - 1);
  let excerpt = wholeCellsAt(text, 0);
  for (let i = 1; i < WINDOWS; i++) {
    const start = Math.ceil(i * stride);
    const skipped = text.slice(Math.ceil((i - 1) * stride) + WINDOW_LENGTH, start);
    excerpt += (skipped.includes("\n") ? "\n" : "") + wholeCellsAt(text, start);
  }
  return excerpt;
}
