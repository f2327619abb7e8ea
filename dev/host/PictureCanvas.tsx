// Shows a picture's pixels.
import type { Picture } from '@forefeel/shared';
import { useLayoutEffect, useRef } from 'react';

import { imageDataOf } from './camera/pixels';

interface PictureCanvasProps {
  picture: Picture;
  className?: string;
}

export function PictureCanvas({ picture, className }: PictureCanvasProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    canvas.current?.getContext('2d')?.putImageData(imageDataOf(picture), 0, 0);
  }, [picture]);
  return (
    <canvas
      ref={canvas}
      className={className}
      width={picture.width}
      height={picture.height}
      aria-hidden
    />
  );
}
