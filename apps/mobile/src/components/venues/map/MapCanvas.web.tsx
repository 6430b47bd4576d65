export { OutlineCanvas as MapCanvas } from "./OutlineCanvas";
