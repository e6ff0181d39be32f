// The benchmark's source of made-up products: `npm run -s samples -- COUNT SEED`.
import { sampleProducts } from "./sample-products";

const [count, seed] = process.argv.slice(2).map(Number);
process.stdout.write(JSON.stringify(sampleProducts(count ?? 604, seed ?? 1)));
