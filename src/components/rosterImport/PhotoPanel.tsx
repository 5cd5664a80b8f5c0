import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Photo } from '../../services/cameraTypes';
import { BRAND_COLORS } from '../../styles/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/metrics';
import { Chip } from '../common';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Leaves room for a row of the table above the keyboard on a 640-point screen. */
const WINDOW_HEIGHT_SHARE = 0.27;

/** Shows the photographed pages above the table, starting with the newest. */
export function PhotoPanel({ photos }: { photos: Photo[] }): ReactElement {
    const { t } = useTranslation();
    const window = useWindowDimensions();
    const [pageIndex, setPageIndex] = useState(photos.length - 1);
    const page = pageIndex + 1;
    const width = Math.min(window.width, MAX_CONTENT_WIDTH);
    return (
        <View style={styles.panel}>
            <ZoomablePhoto
                key={`${pageIndex} ${width}`}
                photo={photos[pageIndex]}
                label={t('rosterImport.photo.label', { page })}
                width={width}
                height={Math.round(window.height * WINDOW_HEIGHT_SHARE)}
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
    panel: { alignItems: 'center', backgroundColor: BRAND_COLORS.navy },
    pageButton: { position: 'absolute', left: SPACING.sm, bottom: SPACING.xs },
});
