import { daysBetween } from '@/care/day'
import type { PlantCare } from '@/care/plant-care'
import { waterInterval } from '@/care/soil'
import { lengthOf, tidyName } from '@/care/text'
import { t } from '@/i18n'
import type { AiPrompt } from '@/services/types'
import { templateBrief } from './templates'

type Kind = AiPrompt['kind']

const MOST_CHARACTERS: Record<Kind, number> = { brief: 400, voice: 140 }

// These err on the side of refusing: the template is always there instead.
const OFF_LIMITS = [
  // Pesticides and home-made sprays
  /\w+icid(e|al)|neem|pyrethr|permethrin|imidacloprid|spinosad|malathion/i,
  /peroxide|bleach|alcohol|systemic|sul(ph|f)ur|vinegar|soap|\boils?\b|bug spray/i,
  // Doses
  /\d\s*(ml|mg|g|oz|tsp|tbsp|ppm|drops?)\b|spoon|capful|millilit|grams?\b/i,
  /\bdos(e|age|ing)|\bper (lit|gallon|quart)|% solution/i,
  // Medicine and the body
  /medic|remed(y|ies)|\bcures?\b|ingest|swallow|vomit|antidote|poison|digesti/i,
  /\b(skin|rash|wounds?|sunburns?|gel|sap|juice|eat|blood|pain|cough|fever)\b/i,
  /\b(doctor|vet|pills?|tablets?|a burn|burns|(head|stomach|tooth)?aches?)\b/i,
  /aspirin|ibuprofen|paracetamol|antihistamine/i,
  // Markdown, and the model talking about itself
  /[*#`]|\bas an ai\b|language model|\bcan(not|['’]t) (help with|assist)/i,
]

/** Holds nothing that the owner typed, so their text cannot steer the model. */
export function promptFor(kind: Kind, care: PlantCare): AiPrompt {
  const { species, stage, health, leaf, soil } = care.state
  const task =
    kind === 'brief'
      ? 'Write a calm care brief of two or three sentences for the owner of this houseplant.'
      : `You are this houseplant: ${t(`species:${species.id}.character`)}. Say one playful line to your owner.`
  const watered = soil.lastWateredAt
    ? `${daysBetween(soil.lastWateredAt, care.today)} days ago`
    : 'not known'

  return {
    kind,
    instructions: [
      task,
      `Use only the facts given, in plain English text of under ${MOST_CHARACTERS[kind]} characters.`,
      'Give no medical advice, and name no pesticide or dose.',
    ].join(' '),
    facts: [
      `Species: ${species.name}`,
      `Stage: ${stage}`,
      `Health: ${health} of 100`,
      `Last watered: ${watered}`,
      `Usually watered every ${waterInterval(care.state)} days`,
      `Leaves when last seen: ${leaf ? t(`checkIn:leaf.${leaf}`) : 'not known'}`,
      `Care notes: ${templateBrief(care)}`,
    ].join('\n'),
  }
}

/** The model's text if it is fit to show, else null. */
export function fitToShow(kind: Kind, reply: string) {
  const text = tidyName(reply)
    .replace(/^["“](.*)["”]$/, '$1')
    .trim()
  const isFit =
    text !== '' &&
    lengthOf(text) <= MOST_CHARACTERS[kind] &&
    !OFF_LIMITS.some((pattern) => pattern.test(text))
  return isFit ? text : null
}
