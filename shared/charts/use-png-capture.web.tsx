import type { PngCapture } from "./use-png-capture";

async function drawPng(svg: string, scale: number): Promise<string> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svg], { type: "image/svg+xml" }));
  try {
    await image.decode();
    const canvas = document.createElement("canvas");
    canvas.width = image.naturalWidth * scale;
    canvas.height = image.naturalHeight * scale;
    const context = canvas.getContext("2d");
    context?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const [, png] = canvas.toDataURL("image/png").split(",");
    if (!context || !png) {
      throw new Error("The image is empty");
    }
    return png;
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

export function usePngCapture(scale: number): PngCapture {
  return { capture: (svg) => drawPng(svg, scale), stage: null };
}
