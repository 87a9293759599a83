import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppContext } from '@/AppProvider';
import { usePhotoSource } from '@/store/photos';
import { useIsOnline } from '@/store/syncStatus';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

import { PhotoFallback } from './PhotoFallback';
import { UploadMarker } from './UploadMarker';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  photoId: string;
  /** There is room for the reason why a photo is missing. A thumbnail shows only its icon. */
  isLarge?: boolean;
}

interface PhotoProps extends PhotoImageProps {
  /** Uses the permanent public URL, which guests can read. */
  isPublic?: boolean;
  hasUploadMarker?: boolean;
  /** Must give the size. */
  style: StyleProp<ViewStyle>;
}

export function Photo({ isPublic = false, hasUploadMarker = true, style, ...props }: PhotoProps) {
  return (
    <View style={[styles.frame, style]}>
      {isPublic ? <PublicImage {...props} /> : <PrivateImage {...props} />}
      {hasUploadMarker && <UploadMarker photoId={props.photoId} />}
    </View>
  );
}

function PublicImage(props: PhotoImageProps) {
  const uri = `${useAppContext().services.apiBaseUrl}/media/${props.photoId}/public`;
  return <SourceImage {...props} source={{ uri, cacheKey: props.photoId }} />;
}

function PrivateImage(props: PhotoImageProps) {
  const { source, error } = usePhotoSource(props.photoId);
  if (error) return <PhotoFallback error={error} hasLabel={props.isLarge} />;
  return source && <SourceImage {...props} source={source} />;
}

function SourceImage({
  photoId,
  source,
  contentFit,
  isLarge,
  onLoad,
}: PhotoImageProps & { source: ImageSource }) {
  // A failed load is retried when a list recycles the view or the connection changes.
  const attemptKey = `${source.uri} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (attemptKey === failedAttemptKey) return <PhotoFallback hasLabel={isLarge} />;

  return (
    <Image
      testID="photo"
      source={source}
      recyclingKey={photoId}
      contentFit={contentFit}
      // A contained photo can be zoomed, which needs its full resolution.
      allowDownscaling={contentFit !== 'contain'}
      onLoad={onLoad}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
