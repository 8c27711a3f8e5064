// Imported first, so that tests and benchmarks can run beside `npm run dev`.
process.env.PORT_OFFSET = String(Number(process.env.PORT_OFFSET ?? 0) + 4);
