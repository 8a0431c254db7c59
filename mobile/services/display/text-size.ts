import { useWindowDimensions } from 'react-native';

export function textSize(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

/** How much the owner has enlarged text, where 1 is the default. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
