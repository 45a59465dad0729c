// What a recipe page puts around its instructions, in lower case.

/** Before a number, they open a step. */
export const STEP_WORDS = `
  step, schritt, étape, etape, paso, passo, passaggio, stap, steg, trin, krok`

export const METHOD_HEADINGS = `
  method, instructions, directions, preparation, steps, zubereitung,
  préparation, preparación, elaboración, preparazione, procedimento, bereiding,
  bereidingswijze`
