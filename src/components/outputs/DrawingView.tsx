import { memo, useId, useMemo, type ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, parse, Path, Rect, Text, TSpan } from 'react-native-svg';

import { FIELD_CORNER_RADIUS, type Drawing, type Shape } from '../../documents/drawing/shapes';
import type { FieldColors } from '../../styles/colors';
import { createFieldSvg, FIELD_HEIGHT, FIELD_WIDTH } from '../../styles/fieldDrawing';

function Field({ colors }: { colors: FieldColors }): ReactElement {
    const clipId = useId();
    const elements = useMemo(() => parse(createFieldSvg(colors))?.children, [colors]);
    return (
        <>
            <Defs>
                <ClipPath id={clipId}>
                    <Rect width={FIELD_WIDTH} height={FIELD_HEIGHT} rx={FIELD_CORNER_RADIUS} />
                </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipId})`}>{elements}</G>
        </>
    );
}

function renderShape(shape: Shape, key: number): ReactElement {
    switch (shape.type) {
        case 'rect': {
            const { type, ...props } = shape;
            return <Rect key={key} {...props} />;
        }
        case 'circle': {
            const { type, ...props } = shape;
            return <Circle key={key} {...props} />;
        }
        case 'path': {
            const { type, ...props } = shape;
            return <Path key={key} {...props} />;
        }
        case 'text':
            return (
                <Text key={key} x={shape.x} y={shape.y} textAnchor={shape.textAnchor}>
                    {shape.spans.map(({ text, ...props }, index) => (
                        <TSpan key={index} {...props}>
                            {text}
                        </TSpan>
                    ))}
                </Text>
            );
        case 'group':
            return (
                <G key={key} transform={shape.transform}>
                    {shape.shapes.map(renderShape)}
                </G>
            );
        case 'field':
            return <Field key={key} colors={shape.colors} />;
    }
}

const Shapes = memo(function Shapes({ drawing }: { drawing: Drawing }): ReactElement {
    return (
        <>
            <Rect width={drawing.width} height={drawing.height} fill={drawing.background} />
            {drawing.shapes.map(renderShape)}
        </>
    );
});

interface DrawingViewProps {
    drawing: Drawing;
    /** Points for each drawing unit. */
    scale: number;
}

/** Neither the theme nor the system font size affects a drawing. */
export function DrawingView({ drawing, scale }: DrawingViewProps): ReactElement {
    const { width, height } = drawing;
    return (
        <Svg aria-hidden width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
            <Shapes drawing={drawing} />
        </Svg>
    );
}
