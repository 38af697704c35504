import {
  applyTransform,
  createGroup,
  INK_COLOR,
  type SceneNode,
  type Transform,
} from '../../../animation/scene/scene';
import type { AvatarParts } from './avatar-parts';
import { drawHand, type HandPose } from './hands';
import { drawElement, getVariantElements, type StyleElement, type StyleSelection } from './jonna-style';
import { HEADWEAR_OPTIONS } from './part-options';

/** A variant name, or a drawing in head coordinates that replaces the part. */
type FacePart = string | SceneNode;

/** How a frame differs from the avatar at rest. In head coordinates the eyes are at (80, 90) and (107, 90). */
export type Pose = {
  body?: Transform;
  head?: Transform;
  /** Moves the features within the face, which reads as turning or nodding. */
  gaze?: { x?: number; y?: number };
  eyes?: FacePart;
  eyebrows?: FacePart;
  eyebrowLift?: number;
  mouth?: FacePart;
  mouthScale?: number;
  glasses?: string;
  glassesLift?: number;
  /** On the skin, beneath the features. */
  cheeks?: SceneNode;
  /** In front of the hair, moving with the head. */
  headOverlay?: SceneNode;
  /** Left out when the avatar has headwear of its own. */
  hat?: SceneNode;
  hands?: HandPose[];
};

/** A slightly enlarged head keeps expressions readable at the size of a chat bubble. */
const HEAD_SCALE = 1.14;
const NECK_PIVOT = { pivotX: 106, pivotY: 124 };
const HIP_PIVOT = { pivotX: 104, pivotY: 220 };
const MOUTH_PIVOT = { pivotX: 96, pivotY: 114 };
const FIGURE_OFFSET = { x: -1, y: 10 };

function createSelection(parts: AvatarParts): StyleSelection {
  const { face, accessory, skin, hairColor, clothesColor, headwearColor, accessoryColor } = parts;
  return {
    variants: { ...parts, head: face, glasses: accessory },
    colors: {
      skin,
      hair: hairColor,
      clothes: clothesColor,
      headwear: headwearColor,
      glasses: accessoryColor,
      accent: clothesColor === '#ffffff' ? '#2b3560' : '#ffffff',
      earrings: '#f6aa25',
      hearingAid: '#2f67cd',
      ink: INK_COLOR,
    },
  };
}

/**
 * Splits the artwork into layers that move separately, and returns a function that poses them. Layers that a
 * pose leaves alone keep their identity between frames, so React skips them.
 */
export function createFigure(parts: AvatarParts): (pose: Pose) => SceneNode {
  const selection = createSelection(parts);
  const drawLayer = (elements: StyleElement[]) =>
    createGroup(elements.map((element) => drawElement(element, selection)));

  // A hair variant holds its back, a reference to the bust, and its front.
  const hairElements = getVariantElements('hair', parts.hair);
  const bustIndex = hairElements.findIndex(({ name }) => name === 'bust');
  const backHair = drawLayer(hairElements.slice(0, bustIndex));
  const frontHair = drawLayer(hairElements.slice(bustIndex + 1));

  // The bust holds the torso, the head, the features up to the glasses, and the ear.
  const [torsoElement, headElement, ...faceElements] = getVariantElements('bust', 'slim');
  const featureCount = faceElements.findIndex(({ name }) => name === 'glasses') + 1;
  const torso = drawLayer([torsoElement]);
  const headShape = drawLayer([headElement]);
  const ear = drawLayer(faceElements.slice(featureCount));

  const featureCache = new Map<string, SceneNode>();
  function drawFeature(name: string, part: FacePart = selection.variants[name]): SceneNode {
    if (typeof part !== 'string') return part;
    const key = `${name}/${part}`;
    const [element] = faceElements.filter((candidate) => candidate.name === name);
    const feature =
      featureCache.get(key) ?? drawElement(element, { ...selection, variants: { [name]: part } });
    featureCache.set(key, feature);
    return feature;
  }

  function drawFace(pose: Pose): SceneNode[] {
    const { gaze = {}, cheeks = createGroup([]), eyebrowLift = 0, glassesLift = 0, mouthScale } = pose;
    return [
      drawFeature('details'),
      cheeks,
      drawFeature('facialHair'),
      applyTransform(
        gaze,
        applyTransform({ ...MOUTH_PIVOT, scale: mouthScale }, drawFeature('mouth', pose.mouth)),
        drawFeature('nose'),
        drawFeature('eyes', pose.eyes),
        applyTransform({ y: -eyebrowLift }, drawFeature('eyebrows', pose.eyebrows)),
        applyTransform({ y: -glassesLift }, drawFeature('glasses', pose.glasses)),
      ),
    ];
  }

  return (pose) => {
    const { body, head = {}, headOverlay = createGroup([]), hands = [] } = pose;
    const hats = pose.hat && !HEADWEAR_OPTIONS.includes(parts.hair) ? [pose.hat] : [];
    const headTransform = { ...head, ...NECK_PIVOT, scale: HEAD_SCALE * (head.scale ?? 1) };
    const figure = applyTransform(
      { ...body, ...HIP_PIVOT },
      applyTransform(headTransform, backHair),
      torso,
      applyTransform(headTransform, headShape, ...drawFace(pose), ear, frontHair, ...hats, headOverlay),
      ...hands.map((hand) => drawHand(hand, parts)),
    );
    return createGroup([applyTransform(FIGURE_OFFSET, figure)], { fill: 'none' });
  };
}
