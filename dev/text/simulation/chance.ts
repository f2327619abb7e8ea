// Seeded chance, and the misreadings that recognisers make.

export class Chance {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  }

  between(low: number, high: number): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return low + ((high - low) * (this.state >>> 0)) / 2 ** 32;
  }

  happens(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<T>(items: ArrayLike<T>): T {
    return items[Math.floor(this.between(0, items.length))];
  }
}

const LOOKALIKES = [
  'il1',
  'o0ec',
  'aes',
  'S5',
  'B83',
  'nhr',
  'uvy',
  'tf',
  'gq9',
  'Z27',
  '6b',
  '.,',
];

/** A lookalike, any other letter, or nothing at all. */
export function misread(character: string, chance: Chance): string {
  if (chance.happens(0.15)) return '';
  const group = LOOKALIKES.find(each => each.includes(character));
  return chance.pick((group ?? 'aceilnorstu').replace(character, ''));
}
