export interface Control {
  label: string;
  runControl: () => unknown;
}

/** One device on the control page. It is built again for each request. */
export interface ControlSection {
  title: string;
  statusFields: Record<string, string>;
  controls: Control[];
}
