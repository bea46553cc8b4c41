import { memo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { LineChart } from 'react-native-gifted-charts'
import { type HealthPoint, healthOverTime } from '@/care/history'
import type { PlantCare } from '@/care/plant-care'
import type { Step } from '@/care/replay'
import { healthHue } from '@/components/emblems'
import { HealthBar } from '@/components/HealthBar'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { fontFamily } from '@/theme/fonts'
import { useColors } from '@/theme/useColors'
import { dayInWords, dayLabel } from '@/words/dates'

/** The chart library slows down past this. */
const MOST_POINTS = 60
/** The page's gutters and the card's padding. */
const MARGINS = 80
const AXIS_WIDTH = 30

function Line({ points }: { points: HealthPoint[] }) {
  const colors = useColors()
  const { width, fontScale } = useWindowDimensions()
  const axisWidth = AXIS_WIDTH * fontScale
  return (
    <LineChart
      data={points.map(({ health }) => ({ value: health }))}
      width={width - MARGINS - axisWidth}
      height={120}
      adjustToWidth
      disableScroll
      initialSpacing={0}
      endSpacing={0}
      maxValue={100}
      noOfSections={2}
      hideDataPoints
      thickness={3}
      color={colors.primary}
      areaChart
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.25}
      endOpacity={0.02}
      rulesColor={colors.line}
      rulesType="solid"
      xAxisColor={colors.line}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={axisWidth}
      yAxisTextStyle={{
        color: colors.muted,
        fontFamily: fontFamily.medium,
        fontSize: 12,
      }}
    />
  )
}

interface Props {
  care: PlantCare
  steps: Step[]
}

export const HealthChart = memo(function HealthChart({ care, steps }: Props) {
  const { today } = care
  const { addedOn, health } = care.state
  const points = healthOverTime(steps, {
    from: addedOn,
    to: today,
    most: MOST_POINTS,
  })
  const label = t('history:chartLabel', {
    from: points[0]?.health,
    to: health,
    day: dayInWords(addedOn, today),
  })

  return (
    <Card className="mt-2 mb-1 gap-2 p-5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="strong" className="shrink">
          {t('history:chart')}
        </Text>
        <Text variant="heading" color={healthHue(health)}>
          {health}
        </Text>
      </View>
      {points.length > 1 ? (
        <View accessible role="img" aria-label={label}>
          <Line points={points} />
          <View className="flex-row flex-wrap justify-between pl-8">
            {[addedOn, today].map((day) => (
              <Text key={day} variant="caption" color="muted">
                {dayLabel(day, today)}
              </Text>
            ))}
          </View>
        </View>
      ) : (
        <>
          <HealthBar health={health} />
          <Text variant="small" color="muted">
            {t('history:chartTooShort')}
          </Text>
        </>
      )}
    </Card>
  )
})
