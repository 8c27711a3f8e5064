// The types are model-labelled, after how each strain is commonly sold. Where sellers disagree, it is unknown.

export const HYBRID = `
Blue Dream, OG Kush, Girl Scout Cookies, Gelato, Wedding Cake, White Widow, Gorilla Glue #4, Runtz,
Pineapple Express, AK-47, Alien Cookies, Alien OG, Animal Cookies, Animal Mints, Apple Fritter,
Apples and Bananas, Banana Kush, Banana OG, Banana Punch, Biscotti, Birthday Cake, Black Cherry Gelato,
Black Cherry Soda, Blue Cookies, Blue Gelato, Blue Widow, Blueberry Muffin, Bruce Banner, Bubble Gum,
Cannatonic, Cap Junky, Cereal Milk, Cheese, Cheetah Piss, Chemdawg, Cherry Gelato, Cherry Pie, Chiesel,
Chocolate Mint OG, Cookies and Cream, Cotton Candy Kush, Critical Jack, Do-Si-Dos, Dutch Treat, Fire OG,
First Class Funk, Fruity Pebbles OG, Gary Payton, Gas Face, Gelato #33, Gelato #41, Gelonade, Georgia Pie,
Ghost OG, Gorilla Cookies, Gorilla Zkittlez, Grape Gasoline, Grape Pie, Grease Monkey, Gush Mints, Gushers,
Headband, Horchata, Jealousy, Jet Fuel, Jillybean, Jungle Cake, Key Lime Pie, Khalifa Kush, Kush Mints,
Larry OG, Lava Cake, Lemon Cherry Gelato, Lemon Diesel, Lemon Kush, Lemon Skunk, Lemon Tree, Lemonade,
Lilac Diesel, London Pound Cake, MAC 1, Mandarin Cookies, Mango Kush, Mimosa, Mochi, Motorbreath,
NYC Diesel, Orange Bud, Orange Cookies, Orange Creamsicle, Oreoz, Peanut Butter Breath, Permanent Marker,
Pineapple Kush, Pink Rozay, Pink Runtz, Platinum Cookies, Rainbow Belts, Rainbow Sherbet, RS11, SFV OG,
Skunk #1, Sour Kush, Sour OG, Space Queen, Stardawg, Strawberry Banana, Strawberry Diesel, Sundae Driver,
Sunset Sherbet, Super Boof, Tahoe OG, The White, Thin Mint Cookies, Trainwreck, Tropicana Cherry,
Tropicana Cookies, Watermelon Zkittlez, Wedding Crasher, White Fire OG, White Runtz, White Russian,
White Truffle, Zoap, Zookies
`;

export const INDICA = `
Northern Lights, Granddaddy Purple, Bubba Kush, Purple Punch, Blueberry, Zkittlez, 9 Pound Hammer,
Afghan Kush, Afghani, Afgoo, Aurora Indica, Berry White, Big Bud, Black Afghan, Black Diamond, Black Domina,
Black Mamba, Blackberry Kush, Blackwater, Blue Cheese, Blue Mystic, Blueberry Kush, Cataract Kush,
Chocolate Kush, Critical Kush, Critical Mass, Dark Star, Death Bubba, Death Star, Deep Purple, Diamond OG,
El Jefe, Face Off OG, Forbidden Fruit, G13, GMO Cookies, God Bud, God's Gift, Godfather OG, Grape Ape,
Hash Plant, Herijuana, Hindu Kush, Ice Cream Cake, Ingrid, King Louis XIII, Kosher Kush, Kryptonite,
LA Confidential, LA Kush Cake, Lavender Kush, Master Kush, Mazar, Mendo Breath, MK Ultra, Mochalope,
Night Nurse, Northern Berry, Obama Kush, Pakistan Valley Kush, Papaya, Paris OG, Pineapple Chunk, Pink Kush,
Platinum Kush, Platinum OG, Pre-98 Bubba Kush, Presidential OG, Purple Afghani, Purple Kush, Purple Urkle,
Rockstar, Romulan, Sensi Star, Shishkaberry, Shiva Skunk, Skywalker OG, Slurricane, Sour Bubble,
Sugar Black Rose, Super Skunk, Sweet Tooth, Tiger's Milk, Triangle Kush, True OG, Vanilla Kush,
Violator Kush, White Rhino
`;

export const SATIVA = `
Sour Diesel, Jack Herer, Amnesia Haze, Super Lemon Haze, Durban Poison, Green Crack, Acapulco Gold,
Alaskan Ice, Allen Wrench, Arjan's Haze, Blue Haze, Candy Jack, Candyland, Casey Jones, Chocolate Thai,
Chocolope, Cinderella 99, Cinex, Clementine, Colombian Gold, Dr. Grinspoon, Dragon Fruit,
East Coast Sour Diesel, Ghost Train Haze, Golden Goat, Golden Tiger, Grapefruit, Harlequin, Hawaiian,
Hawaiian Snow, Haze, Island Sweet Skunk, J1, Jack the Ripper, Jack's Cleaner, Jamaican Dream, Kali Mist,
Kilimanjaro, Kona Gold, Lamb's Bread, Laughing Buddha, Lemon Haze, Lemon Jack, Lemon Meringue, Lemon Thai,
Malawi Gold, Mango Haze, Maui Wowie, Mexican Sativa, Moby Dick, Moonshine Haze, Neville's Haze,
Orange Crush, Outer Space, Panama Red, Pineapple Haze, Power Plant, Purple Haze, Red Congolese, Schrom,
Shining Silver Haze, Silver Haze, Sour Jack, Sour Tangie, Strawberry Cough, Strawberry Haze,
Strawberry Lemonade, Super Jack, Super Silver Haze, Super Sour Diesel, Swazi Gold, Tangie, Thai Stick,
Utopia Haze, White Buffalo, Willie Nelson, XJ-13, Zamaldelica
`;

export const UNKNOWN = `
ACDC, Agent Orange, Blue Lobster, Blue Nerds, California Orange, Candy Rain, Charlotte's Web, Cherry Wine,
Chronic, Elektra, Glitter Bomb, Guava, Honey Banana, Juicy Fruit, Lifter, Pennywise, Ringo's Gift,
Sour Space Candy, Sour Tsunami, Suver Haze, Tangerine Dream, Watermelon
`;
