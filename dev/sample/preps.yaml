# An ingredient is "line / Spanish". One that names another recipe is linked to it.
- name: Aioli
  nameEs: Alioli
  picture: garlic
  at: [Sauces, Pantry]
  yieldText: 4 qt
  shelfLifeDays: 3
  allergens: [egg]
  ingredients:
    - 2 cups Pasteurized egg yolk / Yema pasteurizada
    - 12 cloves Garlic / Ajo
    - 3/4 cup Lemon juice / Jugo de limón amarillo
    - 3 tbsp Dijon mustard / Mostaza Dijon
    - 3 qt Canola oil / Aceite de canola
    - 20 g Salt / Sal
  steps:
    - Blend yolks, garlic, lemon, mustard and salt for 1 minute. / Licúa las yemas, el ajo, el limón, la mostaza y la sal por 1 minuto.
    - With the motor running, add the oil in a thin stream. / Con el motor prendido, agrega el aceite en un hilo delgado.
    - Loosen with cold water until it just holds a peak. / Aflójalo con agua fría hasta que apenas forme un pico.
- name: Basil Pesto
  nameEs: Pesto de albahaca
  picture: herb
  at: [Sauces, Sauté]
  yieldText: 2 qt
  shelfLifeDays: 4
  allergens: [milk, tree nut]
  ingredients:
    - 1 lb Basil leaves / Hojas de albahaca
    - 225 g Pine nuts / Piñones
    - 340 g Parmesan / Queso parmesano
    - 6 cloves Garlic / Ajo
    - 3 cups Olive oil / Aceite de oliva
  steps:
    - Toast the pine nuts at 325°F for 6-8 minutes and cool. / Tuesta los piñones a 325°F de 6 a 8 minutos y enfríalos.
    - Blanch the basil for 10 seconds, shock it and squeeze it dry. / Blanquea la albahaca 10 segundos, pásala a hielo y exprímela.
    - Pulse everything to a coarse paste. / Muele todo hasta tener una pasta gruesa.
- name: Jalapeño Crema
  nameEs: Crema de jalapeño
  picture: hot-pepper
  at: [Sauces, Pantry]
  yieldText: 2 qt
  shelfLifeDays: 5
  allergens: [milk]
  ingredients:
    - 8 ea Jalapeños / Jalapeños
    - 7 cups Sour cream / Crema agria
    - 1 bunch Cilantro / Cilantro
    - 1/2 cup Lime juice / Jugo de limón
    - 1 tbsp Salt / Sal
  steps:
    - Char the jalapeños, cover them for 10 minutes, then peel and seed. / Tatema los jalapeños, tápalos 10 minutos, pélalos y quítales las semillas.
    - Purée with cilantro, lime and salt. / Licúalos con el cilantro, el limón y la sal.
    - Fold into the sour cream by hand. / Revuelve a mano con la crema.
- name: Harbor Sauce
  nameEs: Salsa de la casa
  picture: jar
  at: [Sauces, Grill]
  yieldText: 6 cups
  shelfLifeDays: 3
  allergens: []
  ingredients:
    - 1 qt Aioli / Alioli
    - 1 cup Ketchup / Cátsup
    - 1 cup Dill Pickles / Pepinillos
    - 2 tsp Smoked paprika / Pimentón ahumado
  steps:
    - Mince the pickles and press out their brine. / Pica fino los pepinillos y exprímelos.
    - Whisk everything together. Use only aioli made today. / Bate todo junto. Usa solo alioli hecho hoy.
- name: Romesco
  picture: bell-pepper
  at: [Sauces, Grill]
  yieldText: 2 qt
  shelfLifeDays: 5
  allergens: [tree nut, wheat]
  ingredients:
    - 1.2 kg Roasted red peppers / Pimientos rojos asados
    - 300 g Almonds / Almendras
    - 120 g Day-old bread / Pan del día anterior
    - 90 ml Sherry vinegar / Vinagre de jerez
    - 350 ml Olive oil / Aceite de oliva
  steps:
    - Fry the bread and almonds in half the oil for 4 minutes. / Fríe el pan y las almendras en la mitad del aceite por 4 minutos.
    - Grind with the peppers and vinegar, then add the rest of the oil. / Muele con los pimientos y el vinagre, y agrega el resto del aceite.
- name: Miso Glaze
  picture: honey-pot
  at: [Sauces, Grill]
  yieldText: 1 qt
  shelfLifeDays: 6
  allergens: [wheat, soy, sesame]
  ingredients: [2 cups White miso, 1 cup Mirin, 1/4 cup Soy sauce, 3/4 cup Sugar, 2 tbsp Sesame oil]
  steps:
    - Boil the mirin for 2 minutes.
    - Off the heat, whisk in the rest until the sugar dissolves.
- name: Caesar Dressing
  nameEs: Aderezo César
  picture: cheese-wedge
  at: [Dressings, Pantry]
  yieldText: 2 qt
  shelfLifeDays: 3
  allergens: [milk, fish]
  ingredients:
    - 6 cups Aioli / Alioli
    - 110 g Anchovy fillets / Filetes de anchoa
    - 170 g Parmesan / Queso parmesano
    - 1/3 cup Red wine vinegar / Vinagre de vino tinto
    - 1 tbsp Black pepper / Pimienta negra
  steps:
    - Mash the anchovies to a paste with the vinegar. / Machaca las anchoas con el vinagre hasta hacer una pasta.
    - Whisk into today's aioli with the cheese and pepper. / Bátelas con el alioli de hoy, el queso y la pimienta.
- name: Lemon Vinaigrette
  nameEs: Vinagreta de limón
  picture: lemon
  at: [Dressings, Pantry]
  yieldText: 2 qt
  shelfLifeDays: 6
  allergens: []
  ingredients:
    - 2 cups Lemon juice / Jugo de limón amarillo
    - 3 ea Shallots / Chalotes
    - 1/4 cup Honey / Miel
    - 5 1/2 cups Olive oil / Aceite de oliva
    - Salt, to taste / Sal al gusto
  steps:
    - Mince the shallots and soak them in the juice for 15 minutes. / Pica fino los chalotes y remójalos en el jugo 15 minutos.
    - Whisk in the honey, then the oil. / Bate con la miel y luego con el aceite.
- name: Chicken Stock
  nameEs: Caldo de pollo
  picture: pot-of-food
  at: [Stocks, Sauté]
  yieldText: 4 gal
  shelfLifeDays: 4
  allergens: []
  ingredients:
    - 30 lb Chicken backs / Huacales de pollo
    - 5 gal Cold water / Agua fría
    - 3 lb Onions / Cebollas
    - 1 1/2 lb Carrots / Zanahorias
    - 1 1/2 lb Celery / Apio
  steps:
    - Cover the bones with the water, bring to a simmer and skim. / Cubre los huesos con el agua, deja que hierva suave y quita la espuma.
    - Simmer for 3 hours, add the vegetables and go 1 hour more. / Cocina a fuego bajo 3 horas, agrega las verduras y deja 1 hora más.
    - Strain into shallow pans over ice. It must reach 70°F within 2 hours, and 41°F within another 4 hours. / Cuela en charolas bajas sobre hielo. Debe llegar a 70°F en 2 horas, y a 41°F en otras 4 horas.
- name: Shrimp Stock
  nameEs: Caldo de camarón
  picture: shrimp
  at: [Stocks, Sauté]
  yieldText: 1 gal
  shelfLifeDays: 2
  allergens: [shellfish]
  ingredients:
    - 3 lb Shrimp shells / Cáscaras de camarón
    - 1/4 cup Tomato paste / Pasta de tomate
    - 1 ea Fennel bulb / Bulbo de hinojo
    - 5 qt Water / Agua
  steps:
    - Toast the shells until pink, then stir in the paste and fennel. / Dora las cáscaras hasta que estén rosas y agrega la pasta y el hinojo.
    - Add the water and simmer for 40 minutes. / Agrega el agua y cocina a fuego bajo 40 minutos.
    - Strain and chill over ice. / Cuela y enfría sobre hielo.
- name: Pickled Red Onion
  nameEs: Cebolla morada encurtida
  picture: onion
  at: [Pickles, Pantry]
  yieldText: 4 qt
  shelfLifeDays: 6
  allergens: []
  ingredients:
    - 5 lb Red onions / Cebollas moradas
    - 1 qt Red wine vinegar / Vinagre de vino tinto
    - 1 qt Water / Agua
    - 1 cup Sugar / Azúcar
    - 1/4 cup Salt / Sal
  steps:
    - Slice the onions 1/8 inch thick. / Rebana las cebollas de 1/8 de pulgada.
    - Boil the rest and pour it over them. / Hierve lo demás y viértelo encima.
    - Weigh down for 30 minutes, then chill. / Ponles peso por 30 minutos y refrigera.
- name: Dill Pickles
  nameEs: Pepinillos
  picture: cucumber
  at: [Pickles, Pantry]
  yieldText: 6 qt
  shelfLifeDays: 6
  allergens: []
  ingredients:
    - 8 lb Kirby cucumbers / Pepinos Kirby
    - 2 qt White vinegar / Vinagre blanco
    - 2 bunches Dill / Eneldo
    - 1/2 cup Salt / Sal
  steps:
    - Slice the cucumbers and salt them for 1 hour. / Rebana los pepinos y déjalos con la sal 1 hora.
    - Drain, pack with the dill and cover with vinegar. / Escúrrelos, acomódalos con el eneldo y cúbrelos con vinagre.
- name: Brioche Buns
  nameEs: Bollos brioche
  picture: bread
  at: [Breads, Pastry]
  yieldText: 48 buns
  shelfLifeDays: 2
  storage: Speed rack, wrapped / En el carrito, envueltos
  allergens: [milk, egg, wheat, sesame]
  ingredients:
    - 2.2 kg Bread flour / Harina para pan
    - 800 ml Whole milk / Leche entera
    - 10 ea Eggs / Huevos
    - 450 g Butter / Mantequilla
    - 35 g Instant yeast / Levadura instantánea
    - 60 g Sesame seeds / Ajonjolí
  steps:
    - Mix flour, milk, eggs and yeast for 8 minutes, then beat in the butter. / Mezcla harina, leche, huevos y levadura 8 minutos, y luego integra la mantequilla.
    - Shape 80 g rounds and proof for 1 hour 30 minutes. / Forma bolas de 80 g y déjalas crecer 1 hora 30 minutos.
    - Top with sesame and bake at 350°F for 14 minutes. / Ponles ajonjolí y hornea a 350°F por 14 minutos.
- name: Garlic Croutons
  nameEs: Crutones de ajo
  picture: baguette-bread
  at: [Breads, Pantry]
  yieldText: 4 qt
  shelfLifeDays: 3
  storage: Dry storage, airtight / En seco, bien tapados
  allergens: [wheat]
  ingredients:
    - 3 ea Baguettes / Baguetes
    - 1 cup Olive oil / Aceite de oliva
    - 8 cloves Garlic / Ajo
  steps:
    - Tear the bread and toss it with the oil and grated garlic. / Trocea el pan y revuélvelo con el aceite y el ajo rallado.
    - Bake at 350°F for 10-12 min, turning once. / Hornea a 350°F por 10-12 min, volteando una vez.
- name: Beer Batter
  nameEs: Capeado de cerveza
  picture: beer-mug
  at: [Breads, Fry]
  yieldText: 3 qt
  shelfLifeDays: 0
  storage: On ice at the station / En hielo, en la estación
  allergens: [wheat]
  ingredients:
    - 6 cups Flour / Harina
    - 2 cups Rice flour / Harina de arroz
    - 2 tbsp Baking powder / Polvo para hornear
    - 60 fl oz Cold lager / Cerveza clara fría
  steps:
    - Whisk the dry ingredients. / Mezcla los ingredientes secos.
    - Stir in the beer just before service. Lumps are fine. / Agrega la cerveza justo antes del servicio. No importan los grumos.
- name: Simple Syrup
  nameEs: Jarabe natural
  at: [Syrups, Bar]
  yieldText: 1.6 l
  shelfLifeDays: 14
  allergens: []
  ingredients: [1 kg Sugar / Azúcar, 1 l Hot water / Agua caliente]
  steps:
    - Stir until clear, cool and bottle. / Revuelve hasta que aclare, enfría y embotella.
- name: Orgeat
  picture: chestnut
  at: [Syrups, Bar]
  yieldText: 1 l
  shelfLifeDays: 6
  allergens: [tree nut]
  ingredients: [300 g Blanched almonds, 700 ml Water, 600 g Sugar, 5 ml Orange flower water]
  steps:
    - Blend the almonds with the water and steep for 4 hours.
    - Strain through cloth, dissolve the sugar in it and add the flower water.
