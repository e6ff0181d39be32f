import * as v from "valibot";
import { Fault, type Reader } from "./reader";

const SPREADSHEET_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;
const UNREADABLE = /[\p{Cc}\p{Cs}\ufffd]/u;

/** Free text, held to one of the app's own rules. */
export function textReader(schema: v.GenericSchema): Reader<string> {
  return (text) => {
    if (SPREADSHEET_ERROR.test(text)) return new Fault("is a spreadsheet's error, not a value");
    if (UNREADABLE.test(text)) return new Fault("holds a control code or a garbled character");
    const { issues } = v.safeParse(schema, text);
    return issues ? new Fault(issues[0].message) : text;
  };
}
