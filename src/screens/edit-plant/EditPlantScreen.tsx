import { router } from 'expo-router'
import { View } from 'react-native'
import type { PlantCare } from '@/care/plant-care'
import type { CareChanges } from '@/care/story'
import { FormBody } from '@/components/FormBody'
import { Header } from '@/components/Header'
import { NameFields } from '@/components/plant-form/NameFields'
import { SpeciesAndStage } from '@/components/plant-form/SpeciesAndStage'
import { showNote } from '@/components/Toast'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useForm } from '@/hooks/useForm'
import { useActions, useGarden } from '@/hooks/useGarden'
import { t } from '@/i18n'
import { withPlant } from '@/navigation/withPlant'
import { DeletePlant } from './components/DeletePlant'
import { type PhotoChoice, PhotoField } from './components/PhotoField'
import { RhythmField } from './components/RhythmField'

function EditPlant({ care: { plant, state } }: { care: PlantCare }) {
  const garden = useGarden()
  const { editPlant } = useActions()
  const { draft, change, reset, submit, error, leaveDialog } = useForm({
    nickname: plant.nickname,
    locationLabel: plant.locationLabel ?? '',
    speciesId: plant.speciesId,
    stage: plant.stage,
    waterEveryDays: state.waterEveryDays,
    photo: undefined as PhotoChoice,
  })

  function changeKind(choice: CareChanges) {
    const isNewSpecies =
      choice.speciesId && choice.speciesId !== draft.speciesId
    change(isNewSpecies ? { ...choice, waterEveryDays: null } : choice)
  }

  const save = () =>
    submit(
      () => editPlant(plant.id, draft),
      () => {
        router.back()
        showNote('done', t('plantForm:saved'))
      },
    )

  return (
    <View className="flex-1 bg-page">
      <Header title={t('plantForm:edit')} onBack={router.back} />
      <FormBody
        error={error}
        button={<Button title={t('plantForm:saveChanges')} onPress={save} />}
      >
        <PhotoField
          plant={plant}
          value={draft.photo}
          onChange={(photo) => change({ photo })}
        />
        <NameFields
          {...draft}
          garden={garden}
          plantId={plant.id}
          onChange={change}
        />
        <View className="gap-3">
          <SpeciesAndStage {...draft} onChange={changeKind} />
          {draft.stage !== plant.stage && (
            <Notice
              isAlert
              icon="warning"
              hue="warning"
              {...t('plantForm:stageWarning', { returnObjects: true })}
            />
          )}
          <RhythmField
            {...draft}
            onChange={(waterEveryDays) => change({ waterEveryDays })}
          />
        </View>
        <DeletePlant plant={plant} onConfirm={reset} />
      </FormBody>
      {leaveDialog}
    </View>
  )
}

export const EditPlantScreen = withPlant(EditPlant)
