import type { Species } from '@/catalog/catalog'
import { Row } from '@/components/ui/Row'
import { t } from '@/i18n'
import { Section } from './Section'

export function SpeciesFacts({ species }: { species: Species }) {
  const { id, name, botanicalName, petSafe } = species
  return (
    <Section title={t('plant:about')}>
      <Row icon="eco" hue="primary" title={name} line={botanicalName} />
      <Row
        icon="light-mode"
        hue="warning"
        title={t('plant:lightLabel')}
        line={t(`species:${id}.light`)}
      />
      <Row
        icon="pets"
        hue={petSafe ? 'mist' : 'danger'}
        title={t('plant:petsLabel')}
        line={t(petSafe ? 'common:pets.safe' : 'common:pets.toxic')}
      />
    </Section>
  )
}
