import { View } from 'react-native'
import type { Garden } from '@/care/garden'
import { isSameLocation, locationsIn } from '@/care/locations'
import { locationProblem, nicknameProblem } from '@/care/problems'
import { t } from '@/i18n'
import { problemText } from '@/words/problems'
import { Chip, ChipStrip } from '../ui/Chip'
import { TextField } from '../ui/TextField'

interface Names {
  nickname: string
  locationLabel: string
}

interface Props extends Names {
  garden: Garden
  /** The plant being edited, which may keep its own nickname. */
  plantId?: string
  /** An empty nickname is no mistake until the owner has tried to save. */
  mayBeEmpty?: boolean
  onChange(names: Partial<Names>): void
}

export function NameFields({
  nickname,
  locationLabel,
  garden,
  plantId,
  mayBeEmpty,
  onChange,
}: Props) {
  const problem = nicknameProblem(nickname, garden, plantId)
  const locations = locationsIn(garden)
  return (
    <>
      <TextField
        label={t('plantForm:nickname')}
        placeholder={t('plantForm:nicknamePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={nickname}
        onChangeText={(nickname) => onChange({ nickname })}
        error={
          mayBeEmpty && problem === 'nicknameEmpty'
            ? null
            : problemText(problem)
        }
      />
      <View className="gap-2">
        <TextField
          label={t('plantForm:location')}
          placeholder={t('plantForm:locationPlaceholder')}
          returnKeyType="done"
          value={locationLabel}
          onChangeText={(locationLabel) => onChange({ locationLabel })}
          error={problemText(locationProblem(locationLabel))}
        />
        {locations.length > 0 && (
          <ChipStrip>
            {locations.map((label) => (
              <Chip
                key={label}
                label={label}
                checked={isSameLocation(label, locationLabel)}
                onPress={() => onChange({ locationLabel: label })}
              />
            ))}
          </ChipStrip>
        )}
      </View>
    </>
  )
}
