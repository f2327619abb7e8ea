// Shows a changing picture. It watches for itself, because React's development
// build would go through every pixel of a picture that was passed as a prop.
import type { Observable, Picture } from '@forefeel/shared';
import { useLayoutEffect, useRef } from 'react';

import { imageDataOf, setSize } from './camera/pixels';

interface PictureCanvasProps {
  pictures: Observable<Picture | null>;
  className?: string;
}

export function PictureCanvas({ pictures, className }: PictureCanvasProps) {
  const ref = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    const canvas = ref.current!;
    const show = (picture: Picture | null) => {
      canvas.hidden = !picture;
      if (!picture) return;
      setSize(canvas, picture);
      canvas.getContext('2d')!.putImageData(imageDataOf(picture), 0, 0);
    };
    show(pictures.get());
    return pictures.subscribe(show);
  }, [pictures]);
  return <canvas ref={ref} className={className} aria-hidden />;
}
