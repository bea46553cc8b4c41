import { router } from 'expo-router'
import { View } from 'react-native'
import type { PlantCare } from '@/care/plant-care'
import { noteProblem } from '@/care/problems'
import { FormBody } from '@/components/FormBody'
import { Header } from '@/components/Header'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { TextField } from '@/components/ui/TextField'
import { t } from '@/i18n'
import { withPlant } from '@/navigation/withPlant'
import { problemText } from '@/words/problems'
import { ActionsField } from './components/ActionsField'
import { LeavesField } from './components/LeavesField'
import { SoilField } from './components/SoilField'
import { WhenField } from './components/WhenField'
import { useCheckInForm } from './useCheckInForm'

function CheckInSheet({ care }: { care: PlantCare }) {
  const { draft, change, save, isOverwatering, error, leaveDialog } =
    useCheckInForm(care)
  const field = { care, draft, change }

  return (
    <View className="flex-1 bg-page">
      <Header
        isSheet
        title={t('checkIn:title')}
        subtitle={care.plant.nickname}
        onBack={router.back}
      />
      <FormBody
        error={error}
        button={
          <Button
            title={t(isOverwatering ? 'checkIn:saveAnyway' : 'checkIn:save')}
            onPress={save}
          />
        }
      >
        <SoilField {...field} />
        <ActionsField {...field} />
        <LeavesField {...field} />
        <Card className="p-4">
          <SwitchRow
            icon="eco"
            hue="primary"
            title={t('checkIn:newGrowth')}
            line={t('checkIn:newGrowthHint')}
            value={draft.newGrowth}
            onChange={(newGrowth) => change({ newGrowth })}
          />
        </Card>
        <WhenField {...field} />
        <TextField
          multiline
          label={t('checkIn:note')}
          placeholder={t('checkIn:notePlaceholder')}
          value={draft.note}
          onChangeText={(note) => change({ note })}
          error={problemText(noteProblem(draft.note))}
        />
      </FormBody>
      {leaveDialog}
    </View>
  )
}

export const CheckInScreen = withPlant(CheckInSheet)
