import { useLayoutState } from '@shopify/flash-list'
import { router } from 'expo-router'
import { Pressable, View } from 'react-native'
import { isChore } from '@/care/chores'
import { foundDryToday, type PlantCare } from '@/care/plant-care'
import { daysLate, type Todo } from '@/care/todos'
import { TASK_EMBLEMS } from '@/components/emblems'
import { Button } from '@/components/ui/Button'
import { isSecondTap } from '@/components/ui/double-tap'
import { IconDisc } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { TextBeside } from '@/components/ui/TextBeside'
import { t } from '@/i18n'
import { routes } from '@/navigation/routes'
import { taskHint } from '@/words/task-hints'
import { useQuickCare } from '../useQuickCare'
import { SoilAnswers } from './SoilAnswers'

export function TodoRow({ care, todo }: { care: PlantCare; todo: Todo }) {
  const quickCare = useQuickCare(care)
  const [isAsking, setAsking] = useLayoutState(false)

  const { id, nickname } = care.plant
  const { type } = todo
  const name = todo.covers.length > 1 ? 'checkAndWater' : type
  const task = t(`tasks:title.${name}`, { nickname })
  const late = daysLate(todo, care)
  const asksSoil = !isChore(type) && !foundDryToday(care)

  function done() {
    if (isChore(type)) quickCare.finish(type)
    else if (asksSoil) setAsking(!isAsking)
    else quickCare.answer('dry')
  }

  const buttons = (
    <View className="flex-row">
      <Button
        small
        variant="quiet"
        title={t('today:skip')}
        label={t('today:skipLabel', { task })}
        onPress={() => quickCare.skip(todo)}
      />
      <Button
        small
        variant="tinted"
        title={t('common:done')}
        label={t('today:doneLabel', { task })}
        expanded={asksSoil ? isAsking : undefined}
        onPress={done}
      />
    </View>
  )

  return (
    // Screen readers open the plant from the card's heading, and reach the buttons.
    <Pressable
      accessible={false}
      onPress={(event) => isSecondTap(event) || router.push(routes.plant(id))}
      className="gap-1.5 border-line border-t pt-3"
    >
      <View className="flex-row items-center gap-3">
        <IconDisc {...TASK_EMBLEMS[type]} />
        <TextBeside control={buttons}>
          <Text variant="strong" numberOfLines={3}>
            {task}
          </Text>
          {late > 0 && (
            <Text variant="caption" color={isChore(type) ? 'muted' : 'danger'}>
              {t('tasks:late', { count: late })}
            </Text>
          )}
        </TextBeside>
      </View>
      <Text variant="small" color="muted" className="pl-[52px]">
        {taskHint(type, care)}
      </Text>
      {isAsking && asksSoil && (
        <View className="pt-1.5">
          <SoilAnswers nickname={nickname} onAnswer={quickCare.answer} />
        </View>
      )}
    </Pressable>
  )
}
