import type { LayerName } from '../layout';

/** The visible layer. The symbol layers return to the letters when the symbol is evidently finished. */
export class LayerSwitch {
  layer: LayerName;

  /** The layer to return to when the held layer key is released after typing. */
  private layerBeforePress: LayerName | null = null;
  private hasTyped = false;

  constructor(defaultLayer: LayerName) {
    this.layer = defaultLayer;
  }

  press(layer: LayerName): void {
    this.layerBeforePress = this.layer;
    this.layer = layer;
    this.hasTyped = false;
  }

  release(): void {
    if (this.hasTyped && this.layerBeforePress) this.layer = this.layerBeforePress;
    this.layerBeforePress = null;
  }

  recordCharacter(text: string): void {
    const isSymbolLayer = this.layer === 'symbols' || this.layer === 'moreSymbols';
    const endsSymbols = text === "'" || (this.hasTyped && text.trim() === '');
    if (isSymbolLayer && endsSymbols && !this.layerBeforePress) this.layer = 'letters';
    this.hasTyped = true;
  }
}
