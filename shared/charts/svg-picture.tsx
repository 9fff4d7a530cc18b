import { type ReactElement, useMemo } from "react";
import { type JsxAST, parse, SvgAst, type XmlAST } from "react-native-svg";

export interface SvgPictureProps {
  readonly svg: string;
}

/** The library's parser leaves character references as they are written. */
function withPlainText(node: XmlAST): XmlAST {
  const children = node.children.map((child) =>
    typeof child === "string"
      ? child.replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
      : withPlainText(child as XmlAST),
  );
  return { ...node, children };
}

export function parseSvg(svg: string): JsxAST | null {
  return parse(svg, withPlainText);
}

export function SvgPicture({ svg }: SvgPictureProps): ReactElement {
  return <SvgAst ast={useMemo(() => parseSvg(svg), [svg])} />;
}
