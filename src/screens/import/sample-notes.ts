/** Offered on the paste screen. They go through the same generator as any other notes. */
export const SAMPLE_NOTES = `A tour of the solar system

The planets

Mercury is the planet closest to the Sun. Venus is the hottest planet in the solar system. Mars has two small moons called Phobos and Deimos.

Jupiter is the largest planet in the solar system. Saturn has the brightest rings of any planet. Uranus spins on its side. Neptune is the planet farthest from the Sun.

Smaller bodies

- Comet: an icy body that grows a glowing tail as it nears the Sun
- Asteroid: a rocky body that orbits in the belt between Mars and Jupiter
- Meteor: the streak of light made by a space rock burning up in the air
- Meteorite: a space rock that survives its fall and lands on the ground
- Dwarf planet: a round body, such as Pluto, that has not cleared its orbit

Events in the sky

- Eclipse: the passing of one body into the shadow of another
- Equinox: a date on which day and night are about equally long
- Solstice: the longest or the shortest day of the year
- Aurora: a glow near the poles caused by charged particles from the Sun

Discoveries

Galileo Galilei saw four moons of Jupiter in 1610. Christiaan Huygens discovered Titan in 1655. William Herschel discovered Uranus in 1781. Clyde Tombaugh discovered Pluto in 1930.`;
