import { t } from 'i18next';

/** Words the result of `getNextInstruction`, without its distance. */
export function formatInstruction({ type, turnDirection, streetName }) {
  if (type !== 'turn') return t(`walk.instruction.${type}`);
  const turn = t(`walk.turn.${turnDirection}`);
  const entersStreet = streetName && turnDirection !== 'uTurn';
  return entersStreet ? t('walk.turnOnto', { turn, street: streetName }) : turn;
}

export function formatInstructionWithDistance(instruction, formatter) {
  if (instruction.distanceM === undefined) return formatInstruction(instruction);
  return t('walk.withDistance', {
    instruction: formatInstruction(instruction),
    distance: formatter.formatShortDistance(instruction.distanceM),
  });
}
