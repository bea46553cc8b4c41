import { EmptyScene } from '@/components/EmptyScene'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { dotted } from '@/words/lists'
import type { TodayRow } from '../today-rows'
import { CaughtUp } from './CaughtUp'
import { DeedRow } from './DeedRow'
import { PlantLink } from './PlantLink'
import { PlantTodos } from './PlantTodos'

export function TodayListRow({ row }: { row: TodayRow }) {
  switch (row.kind) {
    case 'heading':
      return (
        <Text role="heading" variant="subheading" className="px-1 py-3">
          {row.title}
        </Text>
      )
    case 'plant':
      return <PlantTodos care={row.care} />
    case 'deed':
      return <DeedRow care={row.care} deed={row.deed} />
    case 'caughtUp':
      return <CaughtUp />
    case 'coming':
      return (
        <Card className="mb-3 p-4">
          <PlantLink
            plant={row.care.plant}
            line={dotted(...row.types.map((type) => t(`tasks:name.${type}`)))}
          />
        </Card>
      )
    case 'quietDay':
      return (
        <EmptyScene
          speciesId="aloe-vera"
          stage="established"
          size={150}
          title={t('today:week.quietTitle')}
          body={t('today:week.quiet')}
        />
      )
  }
}
