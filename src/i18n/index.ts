import { createInstance } from 'i18next'
import advice from './en/advice.json'
import checkIn from './en/checkIn.json'
import common from './en/common.json'
import garden from './en/garden.json'
import history from './en/history.json'
import plant from './en/plant.json'
import plantForm from './en/plantForm.json'
import problems from './en/problems.json'
import settings from './en/settings.json'
import species from './en/species.json'
import tasks from './en/tasks.json'
import today from './en/today.json'

const en = {
  advice,
  checkIn,
  common,
  garden,
  history,
  plant,
  plantForm,
  problems,
  settings,
  species,
  tasks,
  today,
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}

const i18n = createInstance()
i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  // Text is never read as HTML here, so escaping would only garble names.
  interpolation: { escapeValue: false },
})

export const { t } = i18n
