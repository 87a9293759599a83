import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Photo } from '@/components/photos/Photo';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import type { RootScreenProps } from '@/navigation/routes';
import { colors } from '@/theme/colors';

import { ThumbnailBar } from './ThumbnailBar';
import { usePager } from './usePager';
import { useZoom } from './useZoom';
import { ViewerHeader } from './ViewerHeader';
import { calculateContainedSize } from './zoomGeometry';

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { photoIds, initialIndex, isPublic, title } = route.params;
  const { width, height } = useSafeAreaFrame();
  const viewport = { width, height };
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});

  const zoom = useZoom(calculateContainedSize(viewport, aspectRatios[pageIndex] ?? 1), viewport);
  const pager = usePager({
    pageIndex,
    pageCount: photoIds.length,
    pageWidth: width,
    isEnabled: !zoom.isZoomed,
    onPageChange: setPageIndex,
    onDismiss: () => navigation.goBack(),
  });
  const gesture = useCompetingGestures(zoom.gesture, pager.gesture);

  function showPhoto(index: number) {
    zoom.resetZoom();
    pager.showPage(index);
  }

  return (
    <View style={styles.screen} onAccessibilityEscape={navigation.goBack}>
      <LightStatusBar />
      <GestureDetector gesture={gesture}>
        <View testID="photo-viewport" collapsable={false} style={styles.viewport}>
          <Animated.View style={[viewport, zoom.style]}>
            <Animated.View style={[styles.pages, { width: width * photoIds.length }, pager.style]}>
              {photoIds.map((photoId, index) => (
                <Photo
                  key={photoId}
                  isLarge
                  photoId={photoId}
                  isPublic={isPublic}
                  hasUploadMarker={false}
                  contentFit="contain"
                  onLoad={({ source }) =>
                    setAspectRatios((ratios) => ({
                      ...ratios,
                      [index]: source.width / source.height,
                    }))
                  }
                  style={[styles.page, viewport]}
                />
              ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <ViewerHeader
        title={title}
        pageIndex={pageIndex}
        pageCount={photoIds.length}
        isZoomed={zoom.isZoomed}
        onToggleZoom={zoom.toggleZoom}
        onClose={navigation.goBack}
      />
      {photoIds.length > 1 && (
        <ThumbnailBar
          photoIds={photoIds}
          isPublic={isPublic}
          selectedIndex={pageIndex}
          onSelect={showPhoto}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  viewport: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  pages: { flexDirection: 'row' },
  page: { borderRadius: 0, backgroundColor: colors.dark },
});
