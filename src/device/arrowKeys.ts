// The left and right arrow keys. React Native reports none on phones.
export function onArrowKey(_listener: (side: 'left' | 'right') => void): () => void {
  return () => {};
}
