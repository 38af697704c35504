import { memo, useEffect, useId, useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect, Text, TSpan } from 'react-native-svg';

import { LEFT_TO_RIGHT_STYLE } from '@/keyboard/ui/layout-direction';

import { FRAME_COUNT, FRAME_DELAY_MS } from '../gif/gif-format';
import { SCENE_SIZE, type SceneAnimation, type SceneNode, type ShapeNode, type TextNode } from './scene';

const SHAPE_COMPONENTS: Record<ShapeNode['type'], ComponentType<object>> = {
  g: G,
  path: Path,
  circle: Circle,
  ellipse: Ellipse,
  rect: Rect,
  defs: Defs,
  clipPath: ClipPath,
};

/** Wider than any line, so that the system never wraps one. */
const TEXT_BOX_WIDTH = 2 * SCENE_SIZE;
// Each line is its own paragraph, so these give its emoji and punctuation the direction of the whole text.
const RIGHT_TO_LEFT_EMBEDDING = '\u202b';
const END_OF_EMBEDDING = '\u202c';

/**
 * Without `inlineSize`, react-native-svg places glyphs one by one, which breaks Arabic joining and emoji
 * sequences. With it, the system's text engine centres the line in a box that starts at x = 0, and the span's
 * transform moves the box's centre back there.
 */
function TextLine({ text, isRightToLeft, attributes }: TextNode): ReactElement {
  return (
    <Text fontFamily="System" fontWeight="800" textAnchor="middle" {...attributes}>
      <TSpan inlineSize={TEXT_BOX_WIDTH} transform={`translate(${-TEXT_BOX_WIDTH / 2} 0)`}>
        {isRightToLeft ? RIGHT_TO_LEFT_EMBEDDING + text + END_OF_EMBEDDING : text}
      </TSpan>
    </Text>
  );
}

type NodeProps = { node: SceneNode; /** Makes clip path ids unique to one view. */ idPrefix: string };

function Node({ node, idPrefix }: NodeProps): ReactElement {
  if (node.type === 'text') return <TextLine {...node} />;
  const Shape = SHAPE_COMPONENTS[node.type];
  const props: Record<string, unknown> = { ...node.attributes };
  if (props.id) props.id = idPrefix + props.id;
  if (props.clipPath) props.clipPath = String(props.clipPath).replace('#', `#${idPrefix}`);
  props.children = node.children?.map((child, index) => (
    <MemoizedNode key={index} node={child} idPrefix={idPrefix} />
  ));
  return <Shape {...props} />;
}

const MemoizedNode = memo(Node);

type SceneViewProps = { scene: SceneNode; size: number; svgRef?: Ref<Svg> };

/** A decorative square. The control around it carries the accessible label. */
export function SceneView({ scene, size, svgRef }: SceneViewProps): ReactElement {
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[styles.scene, LEFT_TO_RIGHT_STYLE]}>
      <Svg ref={svgRef} width={size} height={size} viewBox={`0 0 ${SCENE_SIZE} ${SCENE_SIZE}`}>
        <MemoizedNode node={scene} idPrefix={idPrefix} />
      </Svg>
    </View>
  );
}

type AnimationViewProps = { animation: SceneAnimation; size: number; isPlaying: boolean };

/** Plays the frames that the GIF will have, or shows the first one. */
export const AnimationView = memo(function AnimationView({ animation, size, isPlaying }: AnimationViewProps) {
  const [frameIndex, setFrameIndex] = useState(0);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setFrameIndex((index) => (index + 1) % FRAME_COUNT), FRAME_DELAY_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);
  return <SceneView scene={animation(isPlaying ? frameIndex / FRAME_COUNT : 0)} size={size} />;
});

const styles = StyleSheet.create({
  scene: { pointerEvents: 'none' },
});
