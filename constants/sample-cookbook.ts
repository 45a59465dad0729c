export type SampleRecipe = {
  originId: string
  name: string
  servings: number
  /** It goes on the plan as well. */
  isPlanned: boolean
  ingredients: string[]
  steps: string[]
}

export const SAMPLE_COOKBOOK = {
  originId: "sample",
  name: "Everyday samples",
}

export const SAMPLE_RECIPES: SampleRecipe[] = [
  {
    originId: "sample-spaghetti",
    name: "Tomato and basil spaghetti",
    servings: 2,
    isPlanned: true,
    ingredients: [
      "200 g spaghetti",
      "1 can chopped tomatoes",
      "2 onions, finely chopped",
      "2 cloves garlic, sliced",
      "2 tbsp olive oil",
      "30 g parmesan, grated",
      "basil, to serve",
    ],
    steps: [
      "Soften the onions and garlic in the oil for 5 minutes.",
      "Add the tomatoes and let them bubble gently while the spaghetti boils.",
      "Toss the drained spaghetti in the sauce, then top with parmesan and basil.",
    ],
  },
  {
    originId: "sample-curry",
    name: "Chickpea and spinach curry",
    servings: 4,
    isPlanned: true,
    ingredients: [
      "2 cans chickpeas, drained",
      "1 can chopped tomatoes",
      "1 can coconut milk",
      "200 g spinach",
      "2 onions, sliced",
      "3 cloves garlic, crushed",
      "2 tbsp curry powder",
      "1 tbsp olive oil",
      "300 g rice",
    ],
    steps: [
      "Put the rice on to cook.",
      "Fry the onions in the oil until golden, then stir in the garlic and curry powder.",
      "Add the chickpeas, tomatoes and coconut milk, and simmer for 15 minutes.",
      "Fold in the spinach just before serving.",
    ],
  },
  {
    originId: "sample-pancakes",
    name: "Weekend pancakes",
    servings: 4,
    isPlanned: true,
    ingredients: [
      "250 g flour",
      "500 ml milk",
      "3 eggs",
      "30 g butter",
      "2 lemons, in wedges",
      "40 g sugar",
    ],
    steps: [
      "Whisk the flour, milk and eggs until smooth, and rest the batter for 10 minutes.",
      "Fry thin pancakes in a little butter, about a minute on each side.",
      "Eat them hot, with sugar and a squeeze of lemon.",
    ],
  },
  {
    originId: "sample-traybake",
    name: "Lemon chicken traybake",
    servings: 4,
    isPlanned: false,
    ingredients: [
      "8 chicken thighs",
      "800 g potatoes, in chunks",
      "4 carrots, in chunks",
      "2 onions, quartered",
      "2 lemons",
      "3 tbsp olive oil",
      "2 tsp dried oregano",
    ],
    steps: [
      "Heat the oven to 200 °C.",
      "Turn everything in the oil, oregano and lemon juice, and spread it in a roasting tin.",
      "Roast for about 50 minutes, until the chicken is cooked through and its skin is crisp.",
    ],
  },
  {
    originId: "sample-fried-rice",
    name: "Egg fried rice",
    servings: 2,
    isPlanned: false,
    ingredients: [
      "150 g rice",
      "3 eggs, beaten",
      "150 g frozen peas",
      "2 carrots, finely diced",
      "2 tbsp soy sauce",
      "1 tbsp sesame oil",
    ],
    steps: [
      "Boil the rice, drain it and let it steam dry.",
      "Stir-fry the carrots and peas in the oil, push them aside and scramble the eggs.",
      "Add the rice and soy sauce, and toss over a high heat for 2 minutes.",
    ],
  },
]
