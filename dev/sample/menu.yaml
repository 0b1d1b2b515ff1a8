- name: Harbor Burger
  nameEs: Hamburguesa de la casa
  type: plated
  picture: hamburger
  hasPdf: true
  at: [Mains, Grill]
  allergens: [milk]
  ingredients:
    - 7 oz Beef patty / Carne de res
    - 1 ea Brioche Buns / Bollo brioche
    - 2 slices Cheddar / Queso cheddar
    - 1 1/2 tbsp Aioli / Alioli
    - 1 oz Pickled Red Onion / Cebolla morada encurtida
    - Salt, to taste / Sal al gusto
  steps:
    - Season the patty on both sides. / Sazona la carne por los dos lados.
    - Grill over high heat for 4 minutes, turn, add the cheddar and cook to 155°F. / Asa a fuego alto 4 minutos, voltea, pon el queso y cocina hasta 155°F.
    - Toast the bun and spread both halves with aioli. / Tuesta el pan y úntale alioli a las dos mitades.
    - Stack patty and onion, close, and set on a warm plate. / Pon la carne y la cebolla, cierra y sirve en un plato caliente.
- name: Fish Tacos
  nameEs: Tacos de pescado
  type: plated
  picture: taco
  only: 0
  at: [Mains, Fry]
  allergens: [fish]
  ingredients:
    - 6 oz Cod / Bacalao fresco
    - 1/2 cup Beer Batter / Capeado de cerveza
    - 3 ea Corn tortillas / Tortillas de maíz
    - 3 tbsp Jalapeño Crema / Crema de jalapeño
    - 1 oz Pickled Red Onion / Cebolla morada encurtida
  steps:
    - Batter three strips of cod and fry at 365°F for 3 minutes. / Capea tres tiras de pescado y fríelas a 365°F por 3 minutos.
    - Warm the tortillas on the flat top. / Calienta las tortillas en la plancha.
    - Fill each with fish, crema and onion. / Pon en cada una pescado, crema y cebolla.
- name: Miso Salmon
  nameEs: Salmón al miso
  type: plated
  picture: fish
  at: [Mains, Grill]
  allergens: [fish]
  ingredients:
    - 6 oz Salmon fillet / Filete de salmón
    - 2 tbsp Miso Glaze / Glaseado de miso
    - 1 cup Steamed rice / Arroz al vapor
    - 2 ea Baby bok choy / Bok choy chico
  steps:
    - Grill the salmon skin down for 5 minutes. / Asa el salmón con la piel hacia abajo 5 minutos.
    - Glaze, then broil to 145°F. / Barnízalo y termínalo en la salamandra hasta 145°F.
    - Serve on the rice, with the charred bok choy at two o'clock. / Sírvelo sobre el arroz, con el bok choy asado a un lado.
- name: Roast Chicken with Romesco
  nameEs: Pollo rostizado con romesco
  labelName: Roast Chicken
  type: plated
  picture: poultry-leg
  only: 1
  at: [Mains, Sauté]
  allergens: [milk]
  ingredients:
    - 1/2 ea Chicken / Pollo
    - 1/4 cup Romesco / Romesco
    - 1/2 cup Chicken Stock / Caldo de pollo
    - 1 tbsp Butter / Mantequilla
  steps:
    - Sear skin down, then roast at 450°F for 18 minutes, to 165°F. / Sella del lado de la piel y hornea a 450°F por 18 minutos, hasta 165°F.
    - Reduce the stock in the pan and finish with the butter. / Reduce el caldo en el sartén y termina con la mantequilla.
    - Set the chicken on the romesco and spoon the jus around. / Pon el pollo sobre el romesco y el jugo alrededor.
- name: Shrimp Linguine
  nameEs: Linguini con camarón
  type: plated
  picture: spaghetti
  at: [Mains, Sauté]
  allergens: [shellfish, wheat]
  ingredients:
    - 5 oz Linguine / Linguini
    - 6 ea Shrimp / Camarones
    - 1/3 cup Shrimp Stock / Caldo de camarón
    - 3 tbsp Basil Pesto / Pesto de albahaca
  steps:
    - Boil the pasta for 9 minutes. / Hierve la pasta 9 minutos.
    - Sear the shrimp and add the stock. / Sella los camarones y agrega el caldo.
    - Toss with the pasta, then with the pesto off the heat. / Saltea con la pasta y, fuera del fuego, con el pesto.
- name: Caesar Salad
  nameEs: Ensalada César
  type: plated
  picture: green-salad
  at: [Salads, Pantry]
  allergens: [milk]
  ingredients:
    - 1 head Little gem lettuce / Lechuga orejona chica
    - 3 tbsp Caesar Dressing / Aderezo César
    - 1/2 cup Garlic Croutons / Crutones de ajo
    - 15 g Parmesan / Queso parmesano
  steps:
    - Dress the leaves by gloved hand, down to the ribs. / Con guantes, cubre bien las hojas con el aderezo.
    - Pile high on a cold plate, with croutons and shaved cheese. / Acomódalas altas en un plato frío, con crutones y queso en lajas.
- name: Fries
  nameEs: Papas fritas
  type: plated
  picture: french-fries
  at: [Sides, Fry]
  allergens: [fish, wheat]
  ingredients:
    - 8 oz Blanched potatoes / Papas precocidas
    - 3 tbsp Harbor Sauce / Salsa de la casa
  steps:
    - Fry at 365°F for 3 minutes. The oil is shared with battered fish. / Fríe a 365°F por 3 minutos. El aceite se comparte con el pescado capeado.
    - Salt at once and serve the sauce on the side. / Sala de inmediato y sirve la salsa aparte.
- name: Crème Brûlée
  type: plated
  picture: custard
  at: [Desserts, Pastry]
  yieldText: 12 portions
  shelfLifeDays: 3
  storage: Walk-in, covered, unsugared / En el cuarto frío, tapado y sin azúcar
  allergens: [milk, egg]
  ingredients:
    - 1.5 l Heavy cream / Crema para batir
    - 16 ea Egg yolks / Yemas
    - 220 g Sugar / Azúcar
    - 1 ea Vanilla bean / Vaina de vainilla
  steps:
    - Scald the cream with the vanilla and temper it into yolks and sugar. / Calienta la crema con la vainilla y agrégala poco a poco a las yemas con el azúcar.
    - Bake in a water bath at 300°F for 35-40 minutes, then chill. / Hornea a baño maría a 300°F de 35 a 40 minutos y refrigera.
    - Sugar and torch to order. / Ponle azúcar y quémalo al momento.
- name: Gazpacho
  type: plated
  picture: tomato
  active: false
  at: [Salads, Pantry]
  allergens: [wheat]
  ingredients: [10 oz Ripe tomatoes, 1/4 ea Cucumber, 1 slice Bread, 2 tbsp Olive oil]
  steps: [Blend until smooth and serve very cold.]
- name: Old Fashioned
  type: cocktail
  picture: tumbler-glass
  at: [Cocktails, Bar]
  allergens: []
  ingredients:
    [
      2 oz Bourbon / Bourbon,
      1/4 oz Simple Syrup / Jarabe natural,
      2 dashes Aromatic bitters / Amargo aromático,
    ]
  steps:
    - Stir with ice for 30 seconds. / Revuelve con hielo 30 segundos.
    - Strain over one large cube and add an orange peel. / Cuela sobre un hielo grande y ponle cáscara de naranja.
- name: Margarita
  type: cocktail
  picture: cocktail-glass
  at: [Cocktails, Bar]
  allergens: []
  ingredients:
    [
      2 oz Blanco tequila / Tequila blanco,
      1 oz Lime juice / Jugo de limón,
      3/4 oz Orange liqueur / Licor de naranja,
    ]
  steps:
    - Salt half the rim. / Escarcha medio borde con sal.
    - Shake hard and strain over fresh ice. / Agita fuerte y cuela sobre hielo nuevo.
- name: Mai Tai
  type: cocktail
  picture: tropical-drink
  at: [Cocktails, Bar]
  allergens: []
  ingredients: [2 oz Aged rum, 3/4 oz Lime juice, 1/2 oz Orange liqueur, 1/2 oz Orgeat]
  steps: [Shake with crushed ice and pour unstrained., Crown with mint and the spent lime shell.]
- name: Whiskey Sour
  type: cocktail
  at: [Cocktails, Bar]
  allergens: [egg]
  ingredients:
    - 2 oz Rye whiskey / Whisky de centeno
    - 3/4 oz Lemon juice / Jugo de limón amarillo
    - 3/4 oz Simple Syrup / Jarabe natural
    - 1/2 oz Pasteurized egg white / Clara pasteurizada
  steps:
    - Shake without ice, then again with it. / Agita sin hielo y luego con hielo.
    - Strain into a coupe. / Cuela en una copa.
