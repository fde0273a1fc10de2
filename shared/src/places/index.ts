export { fixesFor, type TripFix } from './fixes';
export { answerLearnedTime, learnedTimes, type LearnedTime } from './learning';
export { linkToPlace, mayChangeSource } from './linking';
export { formOfPlace, placeForm, placeFormEdits, type PlaceForm } from './placeForm';
export {
  mergePlaces,
  mergeTargets,
  newPlace,
  parkingMin,
  placesInOrder,
  removePlace,
  type Place,
} from './savedPlaces';
export { knownLocations, suggestLocations, type KnownLocation } from './suggestions';
export {
  canRemember,
  choiceEdit,
  formOfTrip,
  tripEdits,
  tripForm,
  tripWith,
  type TripForm,
} from './tripForm';
