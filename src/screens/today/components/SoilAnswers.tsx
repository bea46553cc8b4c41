import { useWindowDimensions, View } from 'react-native'
import { SOILS, type Soil } from '@/care/vocabulary'
import { SOIL_EMBLEMS } from '@/components/emblems'
import { Icon } from '@/components/ui/Icon'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'

const NARROWEST = { dry: 82, damp: 90, wet: 52 }

interface Props {
  nickname: string
  onAnswer(soil: Soil): void
}

export function SoilAnswers({ nickname, onAnswer }: Props) {
  const { fontScale } = useWindowDimensions()
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {SOILS.map((soil) => {
        const answer = t(`today:answer.${soil}`)
        const waters = soil === 'dry'
        const { icon, hue } = SOIL_EMBLEMS[soil]
        return (
          <Tap
            key={soil}
            role="button"
            label={t('today:answer.label', { answer, nickname })}
            onPress={() => onAnswer(soil)}
            className={`grow items-center justify-center gap-0.5 rounded-row border px-1 py-2.5 ${waters ? 'border-primary bg-primary' : 'border-line bg-card'}`}
            style={{ flexBasis: NARROWEST[soil] * fontScale }}
          >
            <Icon
              name={waters ? 'water-drop' : icon}
              color={waters ? 'on-primary' : hue}
            />
            <Text
              variant="label"
              color={waters ? 'on-primary' : 'ink'}
              className="text-center"
            >
              {answer}
            </Text>
          </Tap>
        )
      })}
    </View>
  )
}
