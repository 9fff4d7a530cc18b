// Two rational functions of Cody (1969), in the scale of his algorithm 715; good to about 1e-16.
import { gammaTails } from "../special/incomplete-gamma";

/** (Φ(z) − ½)/z at s = z², for |z| up to the quartile. */
// prettier-ignore
function centre(s: number): number {
  const above = (((0.06568233791820745 * s + 2.2352520354606837) * s + 161.02823106855587)
    * s + 1067.6894854603709) * s + 18154.98125334356;
  const below = (((s + 47.202581904688245) * s + 976.0985517377767) * s + 10260.932208618979)
    * s + 45507.78933502673;
  return above / below;
}

/** Φ(−y), from the quartile to y = √32. */
// prettier-ignore
function nearTail(y: number): number {
  const above = (((((((1.0765576773720192e-8 * y + 0.39894151208813466) * y + 8.883149794388377)
    * y + 93.50665613217785) * y + 597.2702763948002) * y + 2494.5375852903726)
    * y + 6848.190450536283) * y + 11602.65143764735) * y + 9842.714838383978;
  const below = (((((((y + 22.266688044328117) * y + 235.387901782625) * y + 1519.3775994075547)
    * y + 6485.558298266761) * y + 18615.571640885097) * y + 34900.95272114598)
    * y + 38912.00328609327) * y + 19685.429676859992;
  return (Math.exp(-0.5 * y * y) * above) / below;
}

export function standardCdf(z: number): number {
  const square = z * z;
  if (square < 0.45) {
    return 0.5 + z * centre(square);
  }
  const beyond = square < 32 ? nearTail(z < 0 ? -z : z) : gammaTails(0.5, square / 2).upper / 2;
  return z < 0 ? beyond : 1 - beyond;
}
