import { COLORS, DANGER_COLORS } from '../../assets/styles/tokens';

/** `rating` is 1 to 5 or null. The black fill of level 5 needs an outline on a dark surface. */
export function getDangerColors(rating, isOnDark) {
  const colors = DANGER_COLORS[rating ?? 'unrated'];
  return { ...colors, outline: isOnDark && rating === 5 ? COLORS.textOnDark : colors.fill };
}
