import {useState} from 'react';

import {MediaCarousel, type MediaCarouselProps} from './MediaCarousel';
import {MediaGalleryModal} from './MediaGallery';

/** A carousel whose photos open in the gallery. */
export function PhotoCarousel(props: Omit<MediaCarouselProps, 'onOpen'>) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <>
      <MediaCarousel {...props} onOpen={setOpenIndex} />
      {openIndex !== null && (
        <MediaGalleryModal
          media={props.media}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
