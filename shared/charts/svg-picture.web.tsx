import type { ReactElement } from "react";

import type { SvgPictureProps } from "./svg-picture";

/** The markup is the app's own, with all its text escaped. */
export function SvgPicture({ svg }: SvgPictureProps): ReactElement {
  return <div style={{ lineHeight: 0 }} dangerouslySetInnerHTML={{ __html: svg }} />;
}
