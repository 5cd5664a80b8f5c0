import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Photo } from '../../services/cameraTypes';
import { BRAND_COLORS } from '../../styles/colors';
import { SPACING } from '../../styles/metrics';
import { Chip } from '../common';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Leaves room for a row of the table above the keyboard on a 640-point screen. */
const WINDOW_HEIGHT_SHARE = 0.27;

interface PhotoPanelProps {
    photos: Photo[];
    /** True beside the table, and false above it. */
    isFullHeight: boolean;
}

/** Shows the photographed pages, starting with the newest. */
export function PhotoPanel({ photos, isFullHeight }: PhotoPanelProps): ReactElement {
    const { t } = useTranslation();
    const window = useWindowDimensions();
    const [size, handleLayout] = useLayoutSize();
    const [pageIndex, setPageIndex] = useState(photos.length - 1);
    const page = pageIndex + 1;
    const stripHeight = Math.round(window.height * WINDOW_HEIGHT_SHARE);
    const { width, height } = size ?? { width: window.width, height: stripHeight };
    return (
        <View onLayout={handleLayout} style={[styles.panel, isFullHeight ? styles.fullHeight : { height: stripHeight }]}>
            <ZoomablePhoto
                key={`${pageIndex} ${width} ${height}`}
                photo={photos[pageIndex]}
                label={t('rosterImport.photo.label', { page })}
                width={width}
                height={height}
            />
            {photos.length > 1 && (
                <View style={styles.pageButton}>
                    <Chip
                        icon="image-multiple-outline"
                        label={`${page} / ${photos.length}`}
                        accessibilityLabel={t('rosterImport.photo.nextPage', { page, pageCount: photos.length })}
                        onPress={() => setPageIndex(page % photos.length)}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { overflow: 'hidden', backgroundColor: BRAND_COLORS.navy },
    fullHeight: { flex: 1 },
    pageButton: { position: 'absolute', left: SPACING.sm, bottom: SPACING.xs },
});
