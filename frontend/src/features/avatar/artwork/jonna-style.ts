import definition from '@dicebear/styles/jonna.json';

import type { Attributes, SceneNode, ShapeNode } from '../../../animation/scene/scene';

/** An SVG element of a DiceBear style definition, or a reference to one of its components. */
export type StyleElement = {
  /** `element` or `component`. */
  type: string;
  name: string;
  attributes?: Record<string, string | { name: string } | undefined>;
  children?: StyleElement[];
};

type StyleDefinition = {
  components: Record<string, { variants: Record<string, { elements: StyleElement[] } | undefined> }>;
};

/** The variant of each component and the value of each colour, by their names in the definition. */
export type StyleSelection = { variants: Record<string, string>; colors: Record<string, string> };

const { components }: StyleDefinition = definition;

export function listVariants(componentName: string): string[] {
  return Object.keys(components[componentName].variants);
}

/** An unknown variant, such as `NO_PART`, has no elements. */
export function getVariantElements(componentName: string, variant: string): StyleElement[] {
  return components[componentName].variants[variant]?.elements ?? [];
}

function resolveAttributes({ attributes = {} }: StyleElement, selection: StyleSelection): Attributes {
  return Object.fromEntries(
    Object.entries(attributes).map(([name, value = '']) => [
      name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
      typeof value === 'string' ? value : selection.colors[value.name],
    ]),
  );
}

export function drawElement(element: StyleElement, selection: StyleSelection): SceneNode {
  const isComponent = element.type === 'component';
  const children = isComponent
    ? getVariantElements(element.name, selection.variants[element.name])
    : element.children;
  return {
    type: isComponent ? 'g' : (element.name as ShapeNode['type']),
    attributes: resolveAttributes(element, selection),
    children: children?.map((child) => drawElement(child, selection)),
  };
}
