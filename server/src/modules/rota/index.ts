export { listWeekCopies } from './copyPreviousWeek';
export { rotaModule } from './module';
export {
  getShift,
  listShifts,
  listTodayShifts,
  listUnfilledShifts,
} from './readShifts';
export { shifts } from './tables';
