function createArrow(angleDeg) {
  return { name: 'arrow-up', style: { transform: [{ rotate: `${angleDeg}deg` }] } };
}

/** `Icon` props for each `turnDirection`. */
export const TURN_ICONS = {
  slightLeft: createArrow(-45),
  left: createArrow(-90),
  sharpLeft: createArrow(-135),
  slightRight: createArrow(45),
  right: createArrow(90),
  sharpRight: createArrow(135),
  uTurn: createArrow(180),
};
