const framed = (...frames) => Buffer.from(frames.map((frame) => `\x02${frame}\x03\r\n`).join(""));

export const zplStatus = ({ paper = 0, pause = 0, hot = 0, head = 0, ribbon = 0, transfer = 0 }) =>
  framed(
    `030,${paper},${pause},0203,000,0,0,0,000,0,0,${hot}`,
    `000,0,${head},${ribbon},${transfer},2,4,0,00000000,1,000`,
    "1234,0",
  );

export const zplErrors = (bits) =>
  framed(
    `\r\n PRINTER STATUS\r\n  ERRORS:   ${bits ? 1 : 0} 00000000 ${bits.toString(16).padStart(8, "0")}` +
      "\r\n  WARNINGS: 0 00000000 00000000\r\n",
  );

export const ZPL_IDENTITY = framed("ZD421-300dpi,V93.21.07Z,12,8176KB");

/** What each kind of printer answers to its status query, by the cause it should be read as. */
export const REPLIES = {
  zpl: {
    ready: zplStatus({}),
    paperOut: zplStatus({ paper: 1, pause: 1 }),
    lidOpen: zplStatus({ head: 1, paper: 1 }),
    ribbonOut: zplStatus({ ribbon: 1, transfer: 1 }),
    paused: zplStatus({ pause: 1 }),
    fault: zplStatus({ hot: 1 }),
  },
  tspl: {
    ready: Buffer.of(0x00),
    paperOut: Buffer.of(0x04),
    lidOpen: Buffer.of(0x05),
    jammed: Buffer.of(0x02),
    ribbonOut: Buffer.of(0x08),
    paused: Buffer.of(0x10),
    fault: Buffer.of(0x80),
  },
  escpos: {
    ready: Buffer.of(0x16, 0x12, 0x12),
    paperOut: Buffer.of(0x1e, 0x32, 0x72),
    lidOpen: Buffer.of(0x1e, 0x16, 0x12),
    fault: Buffer.of(0x1e, 0x52, 0x12),
  },
};
