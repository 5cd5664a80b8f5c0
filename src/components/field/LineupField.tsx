import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lineup, Player } from '../../domain/records';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { RADIUS } from '../../styles/metrics';
import { FieldBackground } from './FieldBackground';
import { getMarkerMetrics, getSpotCenter } from './fieldLayout';
import { describeSpot, getFieldSpots } from './fieldSpots';
import { getMarkerFrame, SpotMarker } from './SpotMarker';

interface LineupFieldProps {
    lineup: Lineup;
    roster: readonly Player[];
}

/** A read-only field with the lineup's players, as wide as its parent. */
export function LineupField({ lineup, roster }: LineupFieldProps): ReactElement {
    const { t } = useTranslation();
    const [size, handleLayout] = useLayoutSize();
    return (
        <View testID="lineup-field" onLayout={handleLayout} style={styles.field}>
            <FieldBackground borderRadius={RADIUS.card} />
            {size &&
                getFieldSpots(lineup, roster).map((spot) => {
                    const metrics = getMarkerMetrics(size);
                    const frame = getMarkerFrame(getSpotCenter(spot.position, lineup.outfielderCount, size), metrics);
                    return (
                        <View key={spot.position} accessible role="img" aria-label={describeSpot(t, spot)} style={frame}>
                            <SpotMarker spot={spot} metrics={metrics} />
                        </View>
                    );
                })}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { width: '100%', maxWidth: 420, aspectRatio: 1, alignSelf: 'center' },
});
