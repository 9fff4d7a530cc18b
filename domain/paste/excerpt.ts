const STRETCH = 1100;
const CUTS = ["\n", "\r", "\t", ";", ", ", " ", ",", "，"];

function cutIn(stretch: string): string {
  return CUTS.find((mark) => stretch.indexOf(mark) !== stretch.lastIndexOf(mark)) ?? "";
}

/** A short text whole; of a long one, the whole cells at both ends, as sorted data need. */
export function excerptOf(text: string): string {
  if (text.length <= 2 * STRETCH) {
    return text;
  }
  const [start, end] = [text.slice(0, STRETCH), text.slice(-STRETCH)];
  const to = start.lastIndexOf(cutIn(start)) + cutIn(start).length;
  const from = text.length - STRETCH + end.indexOf(cutIn(end)) + cutIn(end).length;
  return text.slice(0, to) + (text.slice(to, from).includes("\n") ? "\n" : "") + text.slice(from);
}
