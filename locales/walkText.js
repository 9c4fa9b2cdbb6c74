import { t } from 'i18next';
import lowerFirst from 'lodash/lowerFirst';

function formatTurn({ turnDirection, streetName }) {
  const turn = t(`walk.turn.${turnDirection}`);
  const entersStreet = streetName && turnDirection !== 'uTurn';
  return entersStreet ? t('walk.turnOnto', { turn, street: streetName }) : turn;
}

function formatDeparture({ compassDirection, streetName, earlyTurn }) {
  const direction = t(`route.direction.${compassDirection}`).toLowerCase();
  const departure = t(streetName ? 'walk.departOn' : 'walk.depart', {
    direction,
    street: streetName,
  });
  return earlyTurn
    ? t('walk.departThen', { departure, turn: lowerFirst(formatTurn(earlyTurn)) })
    : departure;
}

/** Formats the result of `getNextInstruction`, without its distance. */
export function formatInstruction(instruction) {
  if (instruction.type === 'depart') return formatDeparture(instruction);
  if (instruction.type === 'turn') return formatTurn(instruction);
  return t(`walk.instruction.${instruction.type}`);
}

export function formatInstructionWithDistance(instruction, formatter) {
  if (instruction.distanceM === undefined) return formatInstruction(instruction);
  return t('walk.withDistance', {
    instruction: formatInstruction(instruction),
    distance: formatter.formatShortDistance(instruction.distanceM),
  });
}
