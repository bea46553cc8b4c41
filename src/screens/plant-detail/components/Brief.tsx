import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { Section } from './Section'

export function Brief({
  text,
  isByModel,
}: {
  text: string
  isByModel: boolean
}) {
  return (
    <Section title={t('plant:brief')}>
      <Text>{text}</Text>
      {isByModel && (
        <Text variant="caption" color="muted">
          {t('plant:byModel')}
        </Text>
      )}
    </Section>
  )
}
