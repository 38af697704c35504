import type { ImageBackground } from '@keyloom/contracts/theme';
import { useMutation } from '@tanstack/react-query';
import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedImage } from '@/services/images';
import { useAppServices } from '@/services/services-context';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { AppText } from '@/shared/ui/app-text';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { Sheet } from '@/shared/ui/sheet';
import { SliderField } from '@/shared/ui/slider-field';

import { CropFrame } from './crop-frame';
import {
  constrainCrop,
  createCenteredCrop,
  getCropRectangle,
  MAX_ZOOM,
  type CropState,
} from './crop-geometry';
import { importPhoto } from './import-photo';

type CropSheetProps = {
  image: PickedImage;
  onImport: (background: ImageBackground) => void;
  onClose: () => void;
};

export function CropSheet({ image, onImport, onClose }: CropSheetProps): ReactElement {
  const { t } = useTranslation('themes');
  const { isShort } = useContentLayout();
  const services = useAppServices();
  const [crop, updateCrop] = useReducer(
    (current: CropState, getNextCrop: (crop: CropState) => CropState) =>
      constrainCrop(image, getNextCrop(current)),
    createCenteredCrop(image),
  );
  const photoImport = useMutation({
    mutationFn: () => importPhoto(services, { uri: image.uri, crop: getCropRectangle(image, crop) }),
    onSuccess: onImport,
  });

  return (
    <Sheet isVisible title={t('photo.cropTitle')} onClose={onClose}>
      <CropFrame image={image} crop={crop} updateCrop={updateCrop} />
      {!isShort && (
        <AppText variant="small" color="secondaryText" isCentered>
          {t('photo.cropHint')}
        </AppText>
      )}
      <SliderField
        label={t('photo.zoom')}
        valueLabel={t('percent', { value: Math.round(crop.zoom * 100) })}
        value={crop.zoom}
        minimum={1}
        maximum={MAX_ZOOM}
        step={0.05}
        onChange={(zoom) => updateCrop((current) => ({ ...current, zoom }))}
      />
      {photoImport.isError && <Banner tone="danger" message={t('photo.saveFailed')} />}
      <Button label={t('photo.use')} isLoading={photoImport.isPending} onPress={() => photoImport.mutate()} />
    </Sheet>
  );
}
